import type { ScreenMap } from '@/navigation/routes';
import { AddTagScreen } from './AddTagScreen';
import { CreateTagScreen } from './CreateTagScreen';
import { EditTagScreen } from './EditTagScreen';
import { TagDetailScreen } from './TagDetailScreen';
import type { TagDetails } from '@dastak/domain/tags/tag';

export type TagRoutes = {
  AddTag: undefined;
  CreateTag: undefined;
  TagDetail: { tagId: string };
  EditTag: { tagId: string; details: TagDetails };
};

export const tagScreens: ScreenMap<TagRoutes> = {
  AddTag: AddTagScreen,
  CreateTag: CreateTagScreen,
  TagDetail: TagDetailScreen,
  EditTag: EditTagScreen,
};
