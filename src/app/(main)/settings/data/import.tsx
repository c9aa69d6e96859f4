import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import {
  useCommitImport,
  useImportPlan,
  useOpenImportFile,
  type ImportFile,
} from '@/hooks/data/use-import';
import {
  collectImportRecords,
  findImportBlocker,
  formatImportLabel,
  listImportNotices,
  type CompoundInputs,
} from '@/models/import/import-review';
import { createInitialOptions } from '@/models/import/plan-import';
import type { ImportOptions } from '@/models/import/types';
import { useSettings } from '@/hooks/use-settings';
import { AppText, Banner, Button, Screen } from '@/ui/components/base';
import { TaskStatus } from '@/ui/components/data/task-status';
import { ImportCompounds } from '@/ui/components/import/import-compounds';
import { ImportFileCard } from '@/ui/components/import/import-file-card';
import { ImportIntro } from '@/ui/components/import/import-intro';
import { ImportQuestions } from '@/ui/components/import/import-questions';
import { ImportRowList } from '@/ui/components/import/import-row-list';

const TITLE = 'Import doses';

function returnToData(): void {
  navigateBack('/settings/data');
}

type ImportPreviewProps = { file: ImportFile; fileStatus: ReactNode; onChooseFile: () => void };

function ImportPreview({ file, fileStatus, onChooseFile }: ImportPreviewProps): ReactElement {
  const { units } = useSettings();
  const [initialOptions] = useState(() => createInitialOptions(file.table));
  const [options, setOptions] = useState(initialOptions);
  const [inputs, setInputs] = useState<CompoundInputs>(new Map());
  const planning = useImportPlan(file, options);
  const commit = useCommitImport(file);
  const { allowNavigation } = useDiscardGuard(
    !commit.isPending && (options !== initialOptions || inputs.size > 0),
  );

  const { plan } = planning;
  const records = useMemo(() => (plan ? collectImportRecords(plan, inputs) : null), [plan, inputs]);
  const blocker = plan ? findImportBlocker(plan, records) : null;
  const notices = plan ? listImportNotices(plan) : [];

  function updateOptions(changes: Partial<ImportOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
  }

  function startImport(): void {
    if (!records) return;
    commit.mutate(records, {
      onSuccess: () => {
        allowNavigation();
        returnToData();
      },
    });
  }

  const footer = (
    <>
      {fileStatus}
      <TaskStatus label="Checking the rows" task={planning} />
      <TaskStatus label="Importing" task={commit} />
      {blocker !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {blocker}
        </AppText>
      )}
      <Button
        label={plan ? formatImportLabel(plan) : 'Import'}
        size="large"
        loading={commit.isPending}
        disabled={!records || blocker !== null || planning.isPlanning}
        onPress={startImport}
      />
    </>
  );
  return (
    <Screen title={TITLE} scroll={false} onBack={returnToData} footer={footer}>
      <ImportRowList plan={plan} units={units}>
        <ImportFileCard
          fileName={file.name}
          table={file.table}
          columns={options.columns}
          columnError={plan?.columnError ?? null}
          onColumnsChange={(columns) => updateOptions({ columns, answers: {} })}
          onChooseFile={onChooseFile}
        />
        {plan && (
          <ImportQuestions questions={plan.questions} options={options} onChange={updateOptions} />
        )}
        {plan && plan.compounds.length > 0 && (
          <ImportCompounds
            compounds={plan.compounds}
            excludedNameKeys={options.excludedNameKeys}
            inputs={inputs}
            onExcludedChange={(excludedNameKeys) => updateOptions({ excludedNameKeys })}
            onInputChange={(nameKey, input) => setInputs(new Map(inputs).set(nameKey, input))}
          />
        )}
        {notices.length > 0 && <Banner message={notices.join('\n')} />}
      </ImportRowList>
    </Screen>
  );
}

export default function ImportRoute(): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  const opening = useOpenImportFile();
  const fileStatus = <TaskStatus label="Reading the file" task={opening} />;

  function chooseFile(): void {
    opening.mutate(undefined, { onSuccess: (chosenFile) => setFile(chosenFile ?? file) });
  }

  if (file)
    return (
      <ImportPreview key={file.id} file={file} fileStatus={fileStatus} onChooseFile={chooseFile} />
    );
  const footer = (
    <>
      {fileStatus}
      <Button
        label="Choose a CSV file"
        size="large"
        loading={opening.isPending}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <Screen title={TITLE} onBack={returnToData} footer={footer}>
      <ImportIntro />
    </Screen>
  );
}
