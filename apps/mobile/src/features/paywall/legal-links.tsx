import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, useSnackbar } from '../../ui';

const LINKS = [
  { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
];

export function LegalLinks(): ReactElement {
  const showSnackbar = useSnackbar();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showSnackbar(`Can’t open ${url}`));
  }
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, url }) =>
        url ? <Button key={label} variant="text" label={label} onPress={() => openLink(url)} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
