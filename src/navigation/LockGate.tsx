import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrivacyCover } from '../components/lock/PrivacyCover';
import { DialogProvider } from '../components/ui/DialogProvider';
import { layoutStyles } from '../components/ui/layoutStyles';
import { useAppSelector } from '../hooks/useAppStore';
import { useAutoLock } from '../hooks/useAutoLock';
import { BehindLockContext } from '../hooks/useIsBehindLock';
import { LockScreen } from '../screens/LockScreen';
import { selectHasLock, selectIsLocked } from '../store/selectors/lock';

/** Hides `children` while locked but keeps them mounted, so that a changed form survives. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const hasLock = useAppSelector(selectHasLock);
  const isLocked = useAppSelector(selectIsLocked);
  useAutoLock();
  return (
    <View style={layoutStyles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[layoutStyles.fill, isLocked && styles.hidden]}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <DialogProvider>
            <LockScreen />
          </DialogProvider>
        </View>
      )}
      {hasLock && <PrivacyCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would unmount the native screens and reset their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
