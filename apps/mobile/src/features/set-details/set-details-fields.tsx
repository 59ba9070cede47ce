import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAccount, useAthleteLabels } from '../../data';
import { Chip, SPACING, TextField } from '../../ui';
import { suggestAthleteLabels } from './athlete-suggestions';
import type { SetDetailsForm } from './use-set-details-form';

export function SetDetailsFields({ form }: { form: SetDetailsForm }): ReactElement {
  const { units, coachMode } = useAccount().user;
  const knownLabels = useAthleteLabels();
  const hasAthleteField = coachMode || Boolean(form.formState.defaultValues?.athleteLabel);

  return (
    <View style={styles.fields}>
      <Controller
        control={form.control}
        name="load"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Load (optional)"
            suffix={units}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
          />
        )}
      />
      {hasAthleteField && (
        <Controller
          control={form.control}
          name="athleteLabel"
          render={({ field, fieldState }) => (
            <View style={styles.athlete}>
              <TextField
                ref={field.ref}
                label="Athlete (optional)"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
              />
              <View style={styles.suggestions}>
                {suggestAthleteLabels(knownLabels, field.value).map((label) => (
                  <Chip
                    key={label}
                    label={label}
                    onPress={() => field.onChange(label)}
                    style={styles.suggestion}
                  />
                ))}
              </View>
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  athlete: { gap: SPACING.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  suggestion: { maxWidth: '100%' },
});
