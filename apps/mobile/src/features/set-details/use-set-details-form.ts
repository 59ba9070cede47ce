import {
  athleteLabelSchema,
  convertLoad,
  getAthleteLabelKey,
  parseLoad,
  type Session,
} from '@formcoach/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useAthleteLabels } from '../../data';

export type SetDetails = Pick<Session, 'loadKg' | 'athleteLabel'>;
export type SetDetailsForm = UseFormReturn<{ load: string; athleteLabel: string }, unknown, SetDetails>;

/** `handleSubmit` yields parsed `SetDetails`. A known athlete keeps the spelling of their earlier sets. */
export function useSetDetailsForm({ loadKg, athleteLabel }: SetDetails): SetDetailsForm {
  const { units } = useAccount().user;
  const knownLabels = useAthleteLabels();
  const defaultLoadText = loadKg === null ? '' : String(convertLoad(loadKg, units));

  const loadSchema = z.string().transform((text, context) => {
    // The displayed value is rounded, so parsing an unchanged field would alter a load entered in other units.
    if (text === defaultLoadText) return loadKg;
    const result = parseLoad(text, units);
    if (result.success) return result.loadKg;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });

  const labelSchema = athleteLabelSchema.transform(
    (label) => knownLabels.find((known) => getAthleteLabelKey(known) === getAthleteLabelKey(label)) ?? label,
  );

  const schema = z
    .object({ load: loadSchema, athleteLabel: labelSchema })
    .transform((fields) => ({ loadKg: fields.load, athleteLabel: fields.athleteLabel || null }));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { load: defaultLoadText, athleteLabel: athleteLabel ?? '' },
  });
}
