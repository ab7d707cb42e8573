import { AppText } from './AppText';
import { Card, Section } from './Card';

interface NotesSectionProps {
  title: string;
  notes: string;
}

/** A record's selectable notes. Renders nothing when `notes` is empty. */
export function NotesSection({ title, notes }: NotesSectionProps) {
  if (!notes) return null;
  return (
    <Section title={title}>
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </Section>
  );
}
