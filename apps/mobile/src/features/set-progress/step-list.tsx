import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Row, SectionHeading, Text, usePalette } from '../../ui';
import type { StepName } from './stage-content';

const STEPS: { name: StepName; description: string }[] = [
  { name: 'Upload', description: 'Sending your video' },
  { name: 'Queue', description: 'Taking its turn' },
  { name: 'Analysis', description: 'Finding and judging each rep' },
];

export function StepList({ step }: { step: StepName }): ReactElement {
  const palette = usePalette();
  const currentIndex = STEPS.findIndex(({ name }) => name === step);

  function renderMarker(index: number): ReactElement {
    if (index < currentIndex) return <Icon name="check-bold" color="valid" />;
    if (index > currentIndex) return <Icon name="circle-outline" color="fadedInk" />;
    return <ActivityIndicator aria-hidden size={24} color={palette.accent} />;
  }

  return (
    <View>
      <SectionHeading title="Steps" detail={`${currentIndex + 1} of ${STEPS.length}`} />
      {STEPS.map(({ name, description }, index) => (
        <Row
          key={name}
          title={name}
          titleColor={index > currentIndex ? 'fadedInk' : 'ink'}
          subtitle={description}
          leading={renderMarker(index)}
          trailing={index < currentIndex && <Text variant="secondary">Done</Text>}
        />
      ))}
    </View>
  );
}
