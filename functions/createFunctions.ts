import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { CommandError } from '@/domain/core/CommandError';

import { SERVER_AREAS } from './areas';
import type { ServerContext } from './core/serverContext';
import { COMMAND_HANDLERS, executeCommand } from './executeCommand';
import { runSweeps } from './runSweeps';

/** Builds every Cloud Function, keyed by deployed name: one callable per command area. */
export function createFunctions(server: ServerContext): Record<string, unknown> {
  // An instance serves up to 80 requests at once, and one request can load a whole season's
  // matches. The default of 256 MiB leaves little room beside the Admin SDK.
  setGlobalOptions({ memory: '1GiB' });

  const functionsByName: Record<string, unknown> = {
    runSweeps: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () =>
      runSweeps(server),
    ),
  };
  for (const { command } of COMMAND_HANDLERS) {
    functionsByName[command.area] ??= createCallable(server, command.area);
  }
  for (const area of SERVER_AREAS) Object.assign(functionsByName, area.createEndpoints?.(server));
  return functionsByName;
}

function createCallable(server: ServerContext, area: string) {
  return onCall(async (request) => {
    try {
      return await executeCommand(server, area, request.auth?.uid ?? null, request.data);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      const { code, message, field } = error;
      throw new HttpsError(code, message, { refusal: { code, message, field } });
    }
  });
}
