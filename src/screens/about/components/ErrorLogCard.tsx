import type { ReactElement } from 'react';
import { version } from '../../../../package.json';
import { useShareExport } from '../../../components/share/useShareExport';
import { Button, Card } from '../../../components/ui';
import { EXPORTS_DIRECTORY } from '../../../domain/incident/cachePaths';
import { formatCount } from '../../../domain/text/counts';
import type { ExportFile } from '../../../export/exportFile';
import { ERROR_LOG_PATH, getErrorLines } from '../../../services/errorLog';
import Statement from './Statement';

function exportErrorLog(): ExportFile {
  return {
    cachePath: `${EXPORTS_DIRECTORY}/${ERROR_LOG_PATH}`,
    type: 'text',
    text: [`Tailboard ${version}`, ...getErrorLines(), ''].join('\n'),
    mimeType: 'text/plain',
  };
}

export default function ErrorLogCard(): ReactElement {
  const { job, shareExport } = useShareExport();
  const errorCount = getErrorLines().length;
  return (
    <Card>
      <Statement icon="list" title="Error log">
        {errorCount === 0
          ? 'Nothing has gone wrong. If a save or export fails, its cause is noted here.'
          : `It lists ${formatCount(errorCount, 'error')} with times and causes, and none of your entries.`}
      </Statement>
      {errorCount > 0 && (
        <Button
          label="Share error log"
          icon="share"
          variant="tinted"
          isBusy={job !== null}
          onPress={() => shareExport(exportErrorLog)}
        />
      )}
    </Card>
  );
}
