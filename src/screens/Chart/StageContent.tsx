import type { ChartStage } from '../../domain/chart/types';

import { GeneralStage } from './general/GeneralStage';
import { IntraopStage } from './intraop/IntraopStage';
import { PostopStage } from './postop/PostopStage';
import { PreopStage } from './preop/PreopStage';

const STAGE_COMPONENTS = {
  general: GeneralStage,
  preop: PreopStage,
  intraop: IntraopStage,
  postop: PostopStage,
};

export function StageContent({ stage }: { stage: ChartStage }) {
  const Stage = STAGE_COMPONENTS[stage];
  return <Stage />;
}
