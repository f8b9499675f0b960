import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Row, Stack } from '../../components/common/Layout';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

/** Screen readers skip it, because the header states the step in words. */
export function Stepper({ stepCount, currentIndex }: { stepCount: number; currentIndex: number }) {
  return (
    <Row aria-hidden gap="none" style={styles.stepper}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.reachedLine]} />}
          <Stack
            align="center"
            justify="center"
            style={[
              styles.circle,
              index < currentIndex && styles.completed,
              index === currentIndex && styles.current,
            ]}
          >
            {index < currentIndex ? (
              <Check size={16} strokeWidth={3} color={colors.primary} />
            ) : (
              <AppText variant="label" color={index === currentIndex ? 'inverse' : 'muted'} isDense>
                {index + 1}
              </AppText>
            )}
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  reachedLine: { backgroundColor: colors.brand },
  circle: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  completed: { borderColor: colors.brand, backgroundColor: colors.primaryTint },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
});
