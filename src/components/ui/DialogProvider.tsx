import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ChoiceSheet } from './ChoiceSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { layoutStyles } from './layoutStyles';
import { Toast, type ToastOptions } from './Toast';
import { DialogContext, type DialogApi } from '../../hooks/useDialogs';

interface OpenDialog {
  key: number;
  element: ReactElement;
}

/** Renders a stack of dialogs and one toast above `children`. Only the top layer is accessible. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<readonly OpenDialog[]>([]);
  const [toast, setToast] = useState<{ key: number; options: ToastOptions } | null>(null);
  const nextKeyRef = useRef(0);
  const closeCallbacksRef = useRef(new Set<(result: null) => void>());
  const dismissToast = useCallback(() => setToast(null), []);

  const openDialog = useCallback<DialogApi['openDialog']>((renderDialog) => {
    Keyboard.dismiss();
    setToast(null);
    const key = nextKeyRef.current++;
    return new Promise((resolve) => {
      function closeDialog(result: Parameters<typeof resolve>[0]): void {
        closeCallbacksRef.current.delete(closeDialog);
        setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.key !== key));
        resolve(result);
      }
      closeCallbacksRef.current.add(closeDialog);
      const element = renderDialog(closeDialog);
      setDialogs((openDialogs) => [...openDialogs, { key, element }]);
    });
  }, []);

  const api = useMemo<DialogApi>(
    () => ({
      openDialog,
      requestConfirmation: async (options) =>
        (await openDialog<boolean>((closeDialog) => (
          <ConfirmDialog {...options} onClose={closeDialog} />
        ))) ?? false,
      requestChoice: (options) =>
        openDialog((closeDialog) => <ChoiceSheet {...options} onClose={closeDialog} />),
      showMessage: async (content) => {
        await openDialog((closeDialog) => (
          <Dialog
            {...content}
            buttons={<Button label="OK" onPress={() => closeDialog(null)} />}
            onDismiss={() => closeDialog(null)}
          />
        ));
      },
      showToast: (options) => {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        setToast({ key: nextKeyRef.current++, options });
      },
      dismissErrorToast: () =>
        setToast((current) => (current?.options.type === 'error' ? null : current)),
      closeAllOverlays: () => {
        closeCallbacksRef.current.forEach((closeDialog) => closeDialog(null));
        setToast(null);
      },
    }),
    [openDialog]
  );

  return (
    <DialogContext value={api}>
      <View collapsable={false} aria-hidden={dialogs.length > 0} style={layoutStyles.fill}>
        {children}
      </View>
      {dialogs.map(({ key, element }, index) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={index < dialogs.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
      {toast && <Toast key={toast.key} {...toast.options} onDismiss={dismissToast} />}
    </DialogContext>
  );
}
