import { StyleSheet } from 'react-native';

import { ConfirmationProvider } from '../components/common/ConfirmationProvider';
import { Stack } from '../components/common/Layout';
import { ToastProvider } from '../components/common/ToastProvider';
import { useStoreSelector } from '../hooks/useStore';
import { KioskScreen } from '../screens/Kiosk/KioskScreen';

import { RootStack } from './RootStack';

interface SignedInContentProps {
  /** True beneath the lock and in the background. */
  isCovered: boolean;
}

/**
 * The staff screens, or the kiosk. Beneath the kiosk they stay mounted, so that an active case keeps
 * its card and its stream, but they cannot be seen, touched or read aloud.
 */
export function SignedInContent({ isCovered }: SignedInContentProps) {
  const isKioskOpen = useStoreSelector(state => state.intake.kioskIntakeId !== null);

  return (
    <>
      <Stack
        fill
        collapsable={false}
        aria-hidden={isKioskOpen}
        style={isKioskOpen && styles.hidden}
      >
        <ConfirmationProvider isHidden={isCovered || isKioskOpen}>
          <ToastProvider isHidden={isCovered || isKioskOpen}>
            <RootStack />
          </ToastProvider>
        </ConfirmationProvider>
      </Stack>
      <KioskHost isCovered={isCovered} />
    </>
  );
}

/** A separate component, so that saving an answer does not re-render the staff screens. */
function KioskHost({ isCovered }: SignedInContentProps) {
  const draft = useStoreSelector(({ intake }) =>
    intake.localIntakes.find(({ id }) => id === intake.kioskIntakeId),
  );
  return draft && <KioskScreen key={draft.id} initialDraft={draft} isCovered={isCovered} />;
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
