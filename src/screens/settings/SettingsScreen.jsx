import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  Button,
  Screen,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
  TabHeader,
  Text,
} from '../../components/common';
import { BIOMETRIC_METHODS } from '../../constants/biometricMethods';
import { useConfig } from '../../contexts/RuntimeContext';
import { useBiometricMethod } from '../../hooks/useBiometricMethod';
import { useSignOut } from '../../hooks/useSignOut';
import { lockedManually } from '../../store/lockSlice';
import { selectUserBranches } from '../../store/session/selectUserBranches';
import { selectAgency } from '../../store/session/sessionSlice';
import { colors } from '../../theme';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const dispatch = useDispatch();
  const { appVersion } = useConfig();
  const agency = useSelector(selectAgency);
  const branches = useSelector(selectUserBranches);
  const biometricMethod = BIOMETRIC_METHODS[useBiometricMethod()];
  const confirmSignOut = useSignOut();
  const branchNames = branches.map(branch => branch.name).join(', ');

  return (
    <Screen>
      <TabHeader title="Settings" />
      <OfflineBanner />
      <ScrollContent>
        <ProfileCard />
        <SettingsGroup title="Agency">
          <SettingsRow icon="domain" label={agency.name} subtitle="Agency" />
          <SettingsRow
            icon="map-marker-outline"
            label={branchNames || 'No branches yet'}
            subtitle={branches.length === 1 ? 'Your branch' : 'Your branches'}
          />
        </SettingsGroup>
        <NotificationSettings />
        <SettingsGroup
          title="Security"
          footer="Porchlight locks when it opens and after 5 minutes away. You're signed out after 30 idle minutes."
        >
          <SettingsRow
            icon={biometricMethod?.icon ?? 'lock-outline'}
            label="Lock now"
            subtitle={biometricMethod && `Unlocks with ${biometricMethod.name}`}
            onPress={() => dispatch(lockedManually())}
          />
        </SettingsGroup>
        <Button
          label="Sign out"
          icon="logout"
          variant="destructiveTinted"
          onPress={confirmSignOut}
        />
        <Text variant="caption" color={colors.textSecondary} align="center">
          Porchlight {appVersion}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
