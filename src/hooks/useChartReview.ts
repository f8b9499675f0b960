import { useQuery } from '@tanstack/react-query';

import type { Chart } from '../domain/chart/types';
import { getChartReviewQuery } from '../services/api/submissions';

export function useChartReview({ id, version }: Chart) {
  return useQuery(getChartReviewQuery(id, version));
}
