import type { Answer } from '@shift/domain/api/catalogue';
import { defineResource } from '@/services/cache/resource';
import { useResource, type ResourceState } from './use-resource';

const config = defineResource('GET /config', { refreshOn: [] });

export function useServerConfig(): ResourceState<Answer<'GET /config'>> {
  return useResource(config);
}
