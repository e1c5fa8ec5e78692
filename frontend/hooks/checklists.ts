import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import { defineResource } from '@/services/cache/resource';
import { useResource, type ResourceState } from './use-resource';

const templates = defineResource('GET /checklists/templates', { refreshOn: ['checklist.changed'] });

export function useChecklistTemplates(): ResourceState<ChecklistTemplate[]> {
  return useResource(templates);
}
