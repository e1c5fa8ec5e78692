import type { Answer } from '@shift/domain/api/catalogue';
import { defineResource } from '@/services/cache/resource';
import { useResource } from './use-resource';

const config = defineResource('GET /config', { refreshOn: [] });

export function useServerConfig(): Answer<'GET /config'> | undefined {
  return useResource(config).data;
}
