import { useQuery } from '@tanstack/react-query';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { deleteTemplate, getTemplatesQuery, saveTemplate } from '../services/api/templates';

export function useTemplates() {
  return useQuery(getTemplatesQuery());
}

export function useSaveTemplate() {
  return useInvalidatingMutation(saveTemplate, getTemplatesQuery().queryKey);
}

export function useDeleteTemplate() {
  return useInvalidatingMutation(deleteTemplate, getTemplatesQuery().queryKey);
}
