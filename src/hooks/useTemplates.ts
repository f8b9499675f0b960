import { useQuery } from '@tanstack/react-query';

import { getTemplatesQuery } from '../services/api/templates';

export function useTemplates() {
  return useQuery(getTemplatesQuery());
}
