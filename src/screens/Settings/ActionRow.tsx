import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { type ConfirmationOptions, useConfirmation } from '../../hooks/useConfirmation';
import { colors } from '../../styles/colors';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  successMessage: string;
  /** Marks the action as destructive, and is asked before it runs. */
  confirmation?: ConfirmationOptions;
  onRun: () => Promise<unknown>;
}

export function ActionRow({
  icon,
  successMessage,
  confirmation,
  onRun,
  ...rowProps
}: ActionRowProps) {
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning } = useActionRunner();

  async function confirmAndRun() {
    if (
      !confirmation ||
      (await requestConfirmation({ ...confirmation, icon, isDestructive: true }))
    ) {
      await runAction(onRun(), successMessage);
    }
  }

  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={confirmation ? 'danger' : 'primary'} />}
      titleColor={confirmation && 'danger'}
      trailing={isRunning && <ActivityIndicator color={colors.primary} />}
      onPress={isRunning ? undefined : confirmAndRun}
    />
  );
}
