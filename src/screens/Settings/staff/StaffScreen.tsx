import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { InitialsAvatar } from '../../../components/common/InitialsAvatar';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { groupBy } from '../../../domain/collections';
import { getStaffStatus, STAFF_STATUSES } from '../../../domain/practice/staffStatus';
import type { StaffMember } from '../../../domain/practice/types';
import { joinDetails } from '../../../domain/text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStaff } from '../../../hooks/useStaff';
import { ListScreen } from '../ListScreen';

export function StaffScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('settings.links.Staff')}
      query={useStaff()}
      addLabel={t('settings.staff.invite')}
      onAdd={() => navigation.navigate('StaffEditor')}
    >
      {staff => <StaffGroups staff={staff} />}
    </ListScreen>
  );
}

function StaffGroups({ staff }: { staff: StaffMember[] }) {
  const { t } = useTranslation();
  const staffByStatus = groupBy(staff, getStaffStatus);
  return (
    <>
      {staffByStatus.has('notInvited') && (
        <Banner
          title={t('settings.staff.notSent.title')}
          message={t('settings.staff.notSent.message')}
        />
      )}
      {STAFF_STATUSES.map(status => (
        <RowGroup key={status} title={t(`settings.staff.statuses.${status}`)}>
          {staffByStatus.get(status)?.map(member => (
            <StaffRow key={member.id} member={member} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

function StaffRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === member.id;
  return (
    <ListRow
      leading={<InitialsAvatar name={member.displayName} size={40} />}
      title={member.displayName}
      subtitle={joinDetails(
        t(`common.roles.${member.role}`),
        isCurrentUser && t('settings.staff.you'),
      )}
      onPress={() =>
        isCurrentUser
          ? navigation.navigate('Account')
          : navigation.navigate('StaffEditor', { userId: member.id })
      }
    />
  );
}
