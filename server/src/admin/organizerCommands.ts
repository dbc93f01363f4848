import {Option, type Command} from 'commander';
import {z} from 'zod';
import {createTextSchema} from '../http/schemas.js';
import {parseInput} from '../http/validation.js';
import {
  listOrganizersForReview,
  reviewOrganizer,
  type ReviewDecision,
} from '../modules/organizers/review.js';
import {
  organizerStatusSchema,
  type OrganizerStatus,
} from '../modules/organizers/schemas.js';
import type {AdminContext} from './adminContext.js';
import {parseId} from './parseId.js';

const reasonOptionsSchema = z.object({reason: createTextSchema(1, 500)});

export function registerOrganizerCommands(
  program: Command,
  {database, printLine, printRecords}: AdminContext,
): void {
  async function applyDecision(
    id: string,
    decision: ReviewDecision,
  ): Promise<void> {
    const name = await reviewOrganizer(database, parseId(id), decision);
    printLine(`${name} is now ${decision.status}`);
  }

  const organizers = program
    .command('organizers')
    .description('review organizers and their applications');

  organizers
    .command('list')
    .description('list organizers, oldest first')
    .addOption(
      new Option('--status <status>', 'list only this status').choices(
        organizerStatusSchema.options,
      ),
    )
    .action(async ({status}: {status?: OrganizerStatus}) => {
      printRecords(await listOrganizersForReview(database, status));
    });

  organizers
    .command('approve <id>')
    .description('approve an application, or end a suspension')
    .action((id: string) => applyDecision(id, {status: 'approved'}));

  organizers
    .command('reject <id>')
    .description('reject a pending application')
    .requiredOption('--reason <text>', 'shown to the applicant')
    .action((id: string, options: unknown) =>
      applyDecision(id, {
        status: 'rejected',
        ...parseInput(reasonOptionsSchema, options),
      }),
    );

  organizers
    .command('suspend <id>')
    .description(
      "close an organizer's console and remove it from the directory",
    )
    .requiredOption('--reason <text>', 'shown to the owner')
    .action((id: string, options: unknown) =>
      applyDecision(id, {
        status: 'suspended',
        ...parseInput(reasonOptionsSchema, options),
      }),
    );
}
