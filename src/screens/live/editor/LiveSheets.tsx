import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, TextEditSheet } from '../../../components';
import { MAX_GROUP_NAME_LENGTH, renameGroup, resetPage } from '../../../domain/layouts';
import { useGroupNames, useLayouts, useSaveLayouts } from '../useLayouts';
import { AddTileSheet } from './AddTileSheet';
import { EditTileSheet } from './EditTileSheet';
import { IntervalStepSheet } from './IntervalStepSheet';
import type { LiveSheet, SetSheet } from './liveSheet';
import { PageMenu } from './PageMenu';

interface LiveSheetsProps {
  sheet: LiveSheet;
  setSheet: SetSheet;
}

export function LiveSheets({ sheet, setSheet }: LiveSheetsProps): ReactElement {
  const { t } = useTranslation();
  const layouts = useLayouts();
  const saveLayouts = useSaveLayouts();
  const groupNames = useGroupNames();

  function closeSheet(): void {
    setSheet(null);
  }

  switch (sheet.type) {
    case 'menu':
      return <PageMenu page={sheet.page} setSheet={setSheet} />;
    case 'addTile':
      return <AddTileSheet page={sheet.page} onClose={closeSheet} />;
    case 'editTile':
      return <EditTileSheet page={sheet.page} tileIndex={sheet.tileIndex} setSheet={setSheet} />;
    case 'intervalStep':
      return <IntervalStepSheet onClose={closeSheet} />;
    case 'renameGroup':
      return (
        <TextEditSheet
          isVisible
          title={t('common.actions.rename')}
          label={t('live.editor.groupName')}
          initialValue={groupNames[sheet.group]}
          placeholder={t(`live.groups.${sheet.group}`)}
          maxLength={MAX_GROUP_NAME_LENGTH}
          onSave={name => saveLayouts(renameGroup(layouts, sheet.group, name))}
          onClose={closeSheet}
        />
      );
    case 'resetPage':
      return (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('live.editor.resetTitle')}
          message={t('live.editor.resetMessage')}
          confirmLabel={t('live.editor.reset')}
          onConfirm={() => {
            saveLayouts(resetPage(layouts, sheet.page));
            closeSheet();
          }}
          onCancel={closeSheet}
        />
      );
  }
}
