import type { PeriodicTask } from '../../lib/jobQueue';
import { closeOverdueInspections } from './closing.service';
import { sendDueReminders } from './reminders.service';

export const INSPECTION_TASKS: PeriodicTask[] = [
  { name: 'send_inspection_reminders', run: sendDueReminders },
  { name: 'close_overdue_inspections', run: closeOverdueInspections },
];
