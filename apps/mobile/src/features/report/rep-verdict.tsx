import type { Rep } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, SPACING, Text, VERDICT_STYLES } from '../../ui';
import { describeVerdict, getRepStyle } from './reps';

/** A rep's qualified verdict, with the machine's own call beside a user's edit. */
export function RepVerdict({ rep }: { rep: Rep }): ReactElement {
  const { icon, color } = getRepStyle(rep);
  return (
    <>
      <View style={styles.verdict}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" color={color} style={styles.text}>
          {describeVerdict(rep)}
        </Text>
      </View>
      {rep.edit && (
        <Text variant="caption">
          Form Coach: {VERDICT_STYLES[rep.edit.machineVerdict].label}, {rep.edit.machineScore}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
