import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { SelectField } from '../../components/form/SelectField';
import { TypedNameField } from '../../components/form/TypedNameField';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Message } from '../../locales';
import { useText } from '../../locales/useText';
import type { SiteBackup } from '../../panel/backups/siteBackups';
import { printable } from '../../panel/helper';
import type { Site } from '../../panel/sites/sites';
import { siteNeighboursQuery } from '../../state/backups/queries';
import { siteRestore } from '../../state/backups/siteRestore';
import { restorePlanQuery } from '../../state/databases/queries';
import { isTypedName } from '../../utils/typedName';
import { PlanNotices } from './PlanNotices';

const allParts = ['both', 'files', 'database'] as const;
const rule = z.object({ parts: z.enum(allParts), dumpIndex: z.number(), typed: z.string() });
type Values = z.infer<typeof rule>;

interface Props {
  site: Site;
  backup: SiteBackup;
  sourceName: Message;
}

export function SiteRestoreDialog({ site, backup, sourceName }: Props) {
  const { hasFiles, dumps, copyKey, path } = backup;
  const t = useText();
  const start = useStartChange();
  const hasChoice = hasFiles && dumps.length > 0;
  const form = useRuleForm<Values, Values>({
    rule,
    defaults: { parts: hasChoice ? 'both' : hasFiles ? 'files' : 'database', dumpIndex: 0, typed: '' },
    writes: true,
    onSubmit: restore,
  });
  const [parts, dumpIndex, typed] = useWatch({
    control: form.control,
    name: ['parts', 'dumpIndex', 'typed'],
  });
  const files = parts !== 'database';
  const dump = parts === 'files' ? undefined : dumps[dumpIndex];
  const plan = usePanelQuery(restorePlanQuery(dump?.database), { gcTime: 0 });
  const neighbours = usePanelQuery(siteNeighboursQuery(site), { gcTime: 0 });
  const { sharedWith = [], leftAlone = [] } = (files && neighbours.data) || {};
  const nameToType = dump?.database.name ?? site.label;

  function restore() {
    form.close();
    const source = copyKey ? { key: copyKey, moves: false } : { path };
    const database = dump ? { database: dump.database, path: dump.path, way: plan.data?.way } : null;
    void start(siteRestore({ site, source, sourceName, files, database }));
  }

  return (
    <FormDialog
      form={form}
      title={t('backups.restore.question', { name: site.label })}
      action={t('backups.restore.action')}
      destructive
      disabled={!isTypedName(typed, nameToType) || !plan.isSuccess || neighbours.isPending}
    >
      {hasChoice && (
        <Segments
          label={t('backups.site.choose')}
          choices={allParts.map((value) => ({ value, label: t(`backups.site.choices.${value}`) }))}
          value={parts}
          onChange={(value) => form.setValue('parts', value)}
        />
      )}
      {dump && dumps.length > 1 && (
        <SelectField
          label={t('backups.site.database')}
          hint={t('backups.site.oneDatabase')}
          choices={dumps.map(({ database }, value) => ({ value, label: database.name }))}
          value={dumpIndex}
          onChange={(value) => form.setValue('dumpIndex', value)}
        />
      )}
      <Text>{t(`backups.site.effect.${parts}`, { source: sourceName, database: nameToType })}</Text>
      {leftAlone.length > 0 && (
        <Text tone="muted">{t('backups.site.staysAsItIs', { names: printable(leftAlone.join(', ')) })}</Text>
      )}
      {sharedWith.length > 0 && (
        <Notice tone="warning" text={t('backups.site.sharedWith', { names: sharedWith.join(', ') })} />
      )}
      <PlanNotices plan={plan} />
      <TypedNameField
        control={form.control}
        name={nameToType}
        hint={t('backups.restore.canUndo')}
        autoFocus
      />
    </FormDialog>
  );
}
