import {Controller} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/TextField';
import {selectSessionStatus} from '../../features/session/sessionSlice';
import {SIGN_IN_CODE_LENGTH} from '../../features/session/signInForm';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useAppSelector} from '../../redux/hooks';
import {sizes, spacing} from '../../styles';
import {CodeInput} from './components/CodeInput';
import {Logo} from './components/Logo';
import {PasswordField} from './components/PasswordField';
import {ResendButton} from './components/ResendButton';
import {useSignInForm} from './useSignInForm';

const METHODS = [
  {value: 'code', label: 'E-mail code'},
  {value: 'password', label: 'Password'},
] as const;

const COMPACT_WINDOW_HEIGHT = 700;

export function SignInScreen() {
  const isExpired = useAppSelector(selectSessionStatus) === 'expired';
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const {
    form,
    method,
    changeMethod,
    sentCode,
    sendCode,
    submitCredentials,
    isLoading,
    error,
  } = useSignInForm();
  const needsCode = method === 'code' && !sentCode;
  const submitLabel = error ? 'Try again' : 'Sign in';

  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <ErrorNotice error={error} />
          <Button
            label={needsCode ? 'Send code' : submitLabel}
            isLoading={isLoading}
            onPress={needsCode ? sendCode : submitCredentials}
          />
        </ActionBar>
      }>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={isCompact ? styles.compactBrand : styles.brand}>
          <Logo />
          <View style={styles.brandText}>
            <Text role="heading" variant="display">
              Foyer
            </Text>
            {!(isCompact && isLargeText) && (
              <Text variant="lead" color="textSecondary">
                Sell and scan at the door.
              </Text>
            )}
          </View>
        </View>
        {isExpired && (
          <Notice
            tone="accent"
            message="Your session has ended. Sign in again to continue."
          />
        )}
        <SegmentedControl
          label="Sign-in method"
          options={METHODS}
          value={method}
          onChange={changeMethod}
        />
        <Controller
          control={form.control}
          name="email"
          render={({field, fieldState}) => (
            <TextField
              {...EMAIL_INPUT_PROPS}
              ref={field.ref}
              label="E-mail"
              isLabelVisible
              placeholder="name@example.com"
              shortPlaceholder="Your e-mail"
              autoComplete="username"
              enterKeyHint={method === 'code' ? 'send' : 'next'}
              submitBehavior="submit"
              value={field.value}
              onChangeText={text => {
                form.clearErrors('email');
                field.onChange(text);
              }}
              onSubmitEditing={() =>
                method === 'code' ? sendCode() : form.setFocus('password')
              }
              error={fieldState.error?.message}
            />
          )}
        />
        {method === 'password' && (
          <Controller
            control={form.control}
            name="password"
            render={({field, fieldState}) => (
              <PasswordField
                ref={field.ref}
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={submitCredentials}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        {method === 'code' && sentCode && (
          <View style={styles.code}>
            <View style={styles.codeHeader}>
              <Text variant="label">6-digit code</Text>
              <ResendButton sentAtMs={sentCode.sentAtMs} onResend={sendCode} />
            </View>
            <Controller
              control={form.control}
              name="signInCode"
              render={({field, fieldState}) => (
                <CodeInput
                  value={field.value}
                  onChange={code => {
                    field.onChange(code);
                    if (
                      code.length === SIGN_IN_CODE_LENGTH &&
                      code !== field.value
                    ) {
                      submitCredentials();
                    }
                  }}
                  error={fieldState.error?.message}
                />
              )}
            />
            <Text variant="caption" style={styles.codeHint}>
              If this address has an account, a code is on its way.
            </Text>
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl},
  brand: {gap: spacing.xl, paddingTop: 56, paddingBottom: spacing.xs},
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
  brandText: {flexShrink: 1},
  code: {marginTop: -spacing.md},
  codeHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  codeHint: {marginTop: spacing.md},
});
