import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { PayoutAccountCard } from '@/components/payouts/PayoutAccountCard';
import { AppearanceField } from '@/components/profile/AppearanceField';
import { DeletionNotice } from '@/components/profile/DeletionNotice';
import { EditProfileSheet } from '@/components/profile/EditProfileSheet';
import { HomePlaceRow } from '@/components/profile/HomePlaceRow';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import {
  DELETE_ACCOUNT_PATH,
  NOTIFICATION_SETTINGS_PATH,
  RECEIPTS_PATH,
} from '@/domain/core/routes';
import { useFormSheet } from '@/hooks/useFormSheet';
import { usePushPermission } from '@/hooks/usePush';
import { useMyProfile } from '@/slices/accountApi';
import { selectSessionUser } from '@/slices/sessionSlice';

export function ProfileScreen() {
  const profileQuery = useMyProfile();
  const profile = profileQuery.data;
  const email = useSelector(selectSessionUser)?.email;
  const { permission } = usePushPermission();
  const [sheet, openSheet] = useFormSheet();

  return (
    <TabScreen
      title="Profile"
      right={
        profile && (
          <IconButton
            icon="pencil-outline"
            label="Edit profile"
            variant="filled"
            onPress={() => openSheet((state) => <EditProfileSheet {...state} profile={profile} />)}
          />
        )
      }
    >
      <DeletionNotice />
      <QueryBoundary query={profileQuery} skeleton={<SkeletonList count={0} heroHeight={190} />}>
        {(loadedProfile) => <ProfileHero profile={loadedProfile} />}
      </QueryBoundary>

      <Card>
        <HomePlaceRow />
        <ListRow
          icon="bell-outline"
          title="Notification settings"
          subtitle={permission === 'granted' ? 'On for this phone' : 'Off on this phone'}
          onPress={() => router.push(NOTIFICATION_SETTINGS_PATH)}
        />
        <Divider />
        <AppearanceField />
      </Card>

      <SectionHeader title="Money" />
      <Card>
        <ListRow
          icon="receipt-text-outline"
          title="Receipts"
          subtitle="Your entry fees and refunds"
          onPress={() => router.push(RECEIPTS_PATH)}
        />
      </Card>
      <PayoutAccountCard />

      <SectionHeader title="Account" />
      <Card>
        {email ? (
          <ListRow icon="email-outline" tone="neutral" title="Signed in as" subtitle={email} />
        ) : null}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete account"
          subtitle="See what goes and what stays"
          onPress={() => router.push(DELETE_ACCOUNT_PATH)}
        />
      </Card>
      <SignOutButton />
      {sheet}
    </TabScreen>
  );
}
