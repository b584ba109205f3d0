import { router, Slot } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { AdminTabs } from '@/components/admin/AdminTabs';
import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { ExportButton } from '@/components/export/ExportButton';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { AdminScopeContext, type AdminScope } from '@/context/AdminScopeContext';
import { getEventSettingsPath } from '@/domain/core/routes';
import { joinDetails } from '@/domain/format/text';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useInviteCode } from '@/slices/invitesApi';

/** In a narrower window, the subtitle omits the role so that the invite code is not cut off. */
const MIN_WIDTH_FOR_ROLE = 360;

/** The layout of Event Admin. Each tab is a child route that reads `useAdminScope`. */
export function AdminShell() {
  const { tab, query } = useEventRoute();
  return (
    <OrganizerGate title="Event admin" query={query}>
      {(scope) => <AdminFrame scope={scope} tab={tab} />}
    </OrganizerGate>
  );
}

function AdminFrame({ scope, tab }: { scope: AdminScope; tab: string }) {
  const { event } = scope;
  const inviteCode = useInviteCode(event.id).data;
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForRole = width / fontScale >= MIN_WIDTH_FOR_ROLE;
  const codeLabel = hasRoomForRole ? joinDetails('Organizer', 'code') : 'Code';
  return (
    <StackScreen
      title={event.name}
      subtitle={inviteCode ? `${codeLabel} ${inviteCode}` : 'Organizer'}
      right={
        <>
          <ExportButton scope={scope} />
          <IconButton
            icon="cog-outline"
            label="Event settings"
            onPress={() => router.push(getEventSettingsPath(event.id))}
          />
        </>
      }
      subHeader={<AdminTabs scope={scope} pathSegment={tab} />}
      isScrollable={false}
    >
      <AdminScopeContext value={scope}>
        <Slot />
      </AdminScopeContext>
    </StackScreen>
  );
}
