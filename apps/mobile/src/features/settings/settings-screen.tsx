import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, SPACING, Text } from '../../ui';
import { LegalLinks } from '../paywall/legal-links';
import { AccountSection } from './account-section';
import { ExportSection } from './export-section';
import { SubscriptionSection } from './subscription-section';
import { TrainingSection } from './training-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Settings">
      <TrainingSection />
      <SubscriptionSection />
      <ExportSection />
      <AccountSection />
      <Text variant="caption" style={styles.version}>
        Form Coach {Constants.expoConfig?.version}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACING.xl, textAlign: 'center' },
});
