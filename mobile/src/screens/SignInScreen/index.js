import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/illustrations/AppMark';
import { LakeScene } from '../../components/illustrations/LakeScene';
import { BackButton, ConnectionBanner, Screen, ScrollBody } from '../../components/layout';
import { Column } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { MARK_SIZE, useStyles } from './SignInScreen.styles';

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return (
    <Screen isFullBleed>
      <ScrollBody gap="none" isFlush bottomOffset={120}>
        <View style={styles.hero}>
          <LakeScene palette={isDark ? 'dusk' : 'day'} />
        </View>
        <Column gap="lg" style={styles.content}>
          <AppMark size={MARK_SIZE} />
          <ConnectionBanner />
          {isCodeSent ? (
            <CodeStep
              email={email}
              onChangeEmail={() => setProgress({ email, isCodeSent: false })}
            />
          ) : (
            <EmailStep
              initialEmail={email}
              onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
            />
          )}
        </Column>
      </ScrollBody>
      <BackButton
        isModal
        variant="outlined"
        style={[styles.closeButton, { top: insets.top + spacing.md }]}
      />
    </Screen>
  );
}
