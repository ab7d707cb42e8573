import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 40;

interface RecordTitleProps {
  title: string;
  isCentered?: boolean;
}

/** The full name of a record, at the top of its details. A long `title` uses a smaller font. */
export function RecordTitle({ title, isCentered }: RecordTitleProps) {
  return (
    <AppText
      role="heading"
      isCentered={isCentered}
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
    >
      {title}
    </AppText>
  );
}
