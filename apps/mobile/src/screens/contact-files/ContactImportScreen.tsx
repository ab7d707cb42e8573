import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactImport } from '../../api/contact-imports-api';
import { CardSkeleton, EditorScreen, QueryFallback } from '../../components';
import { ImportPickStep } from './components/ImportPickStep';
import { ImportPreviewStep } from './components/ImportPreviewStep';
import { ImportResultStep } from './components/ImportResultStep';

interface UploadedImportProps {
  importId: string;
  onRestart(): void;
}

function UploadedImport({ importId, onRestart }: UploadedImportProps) {
  const { t } = useTranslation();
  const query = useContactImport(importId);
  if (!query.data) {
    return (
      <EditorScreen title={t('contactFiles.title')}>
        <QueryFallback query={query} skeleton={<CardSkeleton lineCount={5} />} />
      </EditorScreen>
    );
  }
  const Step = query.data.status === 'preview' ? ImportPreviewStep : ImportResultStep;
  return <Step contactImport={query.data} onRestart={onRestart} />;
}

export function ContactImportScreen() {
  const [importId, setImportId] = useState<string>();
  return importId ? (
    <UploadedImport importId={importId} onRestart={() => setImportId(undefined)} />
  ) : (
    <ImportPickStep onOpenImport={setImportId} />
  );
}
