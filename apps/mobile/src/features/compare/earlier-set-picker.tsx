import { formatLoad, type Session } from '@formcoach/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data';
import {
  Button,
  Dialog,
  formatDateTime,
  Icon,
  joinDetails,
  PAGE_MARGIN,
  Row,
  ScoreNumeral,
  Text,
} from '../../ui';

const PAGE_SIZE = 20;

interface EarlierSetPickerProps {
  sessions: Session[];
  selected: Session;
  onSelect: (sessionId: string) => void;
}

export function EarlierSetPicker({ sessions, selected, onSelect }: EarlierSetPickerProps): ReactElement {
  const { units } = useAccount().user;
  const [isOpen, setIsOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const closeDialog = (): void => setIsOpen(false);
  const describeSet = ({ recordedAt, loadKg }: Session): string =>
    joinDetails(formatDateTime(recordedAt), loadKg !== null && formatLoad(loadKg, units));

  return (
    <>
      <Row
        subtitle={`Earlier: ${describeSet(selected)}`}
        trailing={
          <Text variant="label" color="accent">
            Change
          </Text>
        }
        onPress={() => setIsOpen(true)}
        style={styles.row}
      />
      <Dialog
        visible={isOpen}
        title="Compare with"
        onDismiss={closeDialog}
        actions={<Button variant="neutral" label="Cancel" onPress={closeDialog} />}
      >
        {sessions.slice(0, visibleCount).map((session) => (
          <Row
            key={session.id}
            role="radio"
            aria-checked={session.id === selected.id}
            title={describeSet(session)}
            leading={<Icon name={session.id === selected.id ? 'radiobox-marked' : 'radiobox-blank'} />}
            trailing={session.summary && <ScoreNumeral score={session.summary.avgScore} />}
            onPress={() => {
              closeDialog();
              onSelect(session.id);
            }}
          />
        ))}
        {sessions.length > visibleCount && (
          <Button
            variant="text"
            label="Show older sets"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: PAGE_MARGIN } });
