import type { NavigatorScreenParams } from '@react-navigation/native';

import type { BuildingLocation } from '../risk/building';

export type TabParamList = {
  Buildings: undefined;
  Map: { buildingId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Locate: { initialLocation?: BuildingLocation } | undefined;
  BuildingDetails: { buildingId?: string; location?: BuildingLocation };
  Report: { buildingId: string; assessmentId?: string };
  History: { buildingId: string };
  Comparison: { buildingIds: string[] };
  ScoreMethod: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types its hooks through declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
