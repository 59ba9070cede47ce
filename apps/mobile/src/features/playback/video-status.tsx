import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Resource } from '../../data';
import { DARK_PALETTE, ResourceStatus } from '../../ui';

/** Covers a video until all its `resources` are ready. The video must stay mounted beneath it to load. */
export function VideoStatus({ resources }: { resources: Resource<unknown>[] }): ReactElement | null {
  if (resources.every(({ status }) => status === 'ready')) return null;
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.cover]} contentContainerStyle={styles.content}>
      <ResourceStatus subject="video" resources={resources} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: DARK_PALETTE.paper },
  content: { flexGrow: 1 },
});
