import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import type { IdentityProviderName } from '../../services/platform/identity';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppleMark, GoogleMark } from './IdentityMarks';

const APPEARANCES = {
  apple: { Mark: AppleMark, textColor: 'inverse' },
  google: { Mark: GoogleMark, textColor: 'text' },
} as const;

interface IdentityButtonProps {
  provider: IdentityProviderName;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function IdentityButton({ provider, isLoading, isDisabled, onPress }: IdentityButtonProps) {
  const { t } = useTranslation();
  const { Mark, textColor } = APPEARANCES[provider];
  return (
    <Touchable aria-busy={isLoading} disabled={isDisabled} onPress={onPress}>
      <Row justify="center" style={[styles.button, styles[provider]]}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors[textColor]} /> : <Mark />}
        <AppText variant="strong" color={textColor} align="center" style={layoutStyles.shrink}>
          {t(`signIn.identity.${provider}.action`)}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, paddingHorizontal: spacing.lg, borderRadius: radii.button },
  apple: { backgroundColor: colors.black },
  google: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
});
