import type {Id} from './payloads';

export type AppRoutes = {
  Library: undefined;
  ShowEditor: undefined;
  TemplateLibrary: undefined;
  DeviceSetup: undefined;
  Log: undefined;
  Live: undefined;
  /** Without a `cueId`, the screen arms the recorder. */
  CurveEditor: {cueId: Id | null};
};

export type RouteName = keyof AppRoutes;

/** Routes that the sidebar opens. */
export type SidebarRouteName = Exclude<RouteName, 'Library' | 'CurveEditor'>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
