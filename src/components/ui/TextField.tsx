import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { Field, type FieldText } from './Field';
import { useFieldBoxStyle } from './fieldBoxStyle';
import { KeepInViewContext } from './FormScrollView';
import { FIELD_HEIGHT, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/theme';
import { useIsBehindLock } from '../../hooks/useIsBehindLock';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps
  extends FieldText, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  prefix?: string;
  suffix?: string;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  trailing,
  editable = true,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  const setKeptInView = useContext(KeepInViewContext);
  const isBehindLock = useIsBehindLock();
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setKeptInView(fieldRef.current, hasFocus);
    if (!hasFocus) onBlur?.();
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={boxStyle}
      >
        {prefix && (
          <AppText aria-hidden color="textSecondary">
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={() => updateFocus(true)}
          onBlur={() => updateFocus(false)}
          style={styles.input}
          {...inputProps}
          editable={editable && !isBehindLock}
        />
        {suffix && (
          <AppText aria-hidden color="textSecondary">
            {suffix}
          </AppText>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trailing: { marginRight: -10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingTop: 12,
    paddingBottom: 12,
    // No `lineHeight`: it shifts single-line input text off center on iOS.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
