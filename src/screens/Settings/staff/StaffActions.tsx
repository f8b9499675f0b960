import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/common/RowGroup';
import { formatDate, getDeviceTimezone, getLocalDate } from '../../../domain/dates';
import type { StaffMember } from '../../../domain/practice/types';
import { useResendInvitation, useUpdateStaffMember } from '../../../hooks/useStaff';
import { ActionRow } from '../ActionRow';

/** The step that a member needs before they can sign in, if there is one. */
export function AccessActions({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const updateMember = useUpdateStaffMember();
  const resendInvitation = useResendInvitation();
  const { id, isActive, hasSignedIn, invitedAt } = member;

  return (
    <RowGroup>
      {!isActive && (
        <ActionRow
          icon={UserCheck}
          title={t('settings.staff.reactivate.action')}
          subtitle={t('settings.staff.reactivate.description')}
          successMessage={t('settings.staff.reactivate.done')}
          onRun={() => updateMember.mutateAsync({ id, isActive: true })}
        />
      )}
      {isActive && !hasSignedIn && (
        <ActionRow
          icon={Send}
          title={t('settings.staff.resend.action')}
          subtitle={
            invitedAt === null
              ? t('settings.staff.resend.notSent')
              : t('settings.staff.resend.lastSent', {
                  date: formatDate(getLocalDate(invitedAt, getDeviceTimezone()), 'shortDate'),
                })
          }
          successMessage={t('settings.staff.resend.done', { email: member.email })}
          onRun={() => resendInvitation.mutateAsync(id)}
        />
      )}
    </RowGroup>
  );
}

export function DeactivateAction({
  member,
  onDeactivated,
}: {
  member: StaffMember;
  onDeactivated: () => void;
}) {
  const { t } = useTranslation();
  const updateMember = useUpdateStaffMember();
  return (
    <RowGroup>
      <ActionRow
        icon={UserX}
        title={t('settings.staff.deactivate.action')}
        subtitle={t('settings.staff.deactivate.description')}
        successMessage={t('settings.staff.deactivate.done')}
        confirmation={{
          title: t('settings.staff.deactivate.title', { name: member.displayName }),
          message: t('settings.staff.deactivate.message'),
          confirmLabel: t('settings.staff.deactivate.confirm'),
        }}
        onRun={() =>
          updateMember.mutateAsync({ id: member.id, isActive: false }).then(onDeactivated)
        }
      />
    </RowGroup>
  );
}
