import { useQuery } from '@tanstack/react-query';

import { deleteTemplate, getTemplatesQuery, saveTemplate } from '../services/api/templates';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useTemplates() {
  return useQuery(getTemplatesQuery());
}

export function useSaveTemplate() {
  return useInvalidatingMutation(saveTemplate, getTemplatesQuery().queryKey);
}

export function useDeleteTemplate() {
  return useInvalidatingMutation(deleteTemplate, getTemplatesQuery().queryKey);
}
