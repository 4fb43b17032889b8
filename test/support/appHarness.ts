import {assembleApp} from '@/assemble';
import {serializeShowFile} from '@/document/showFile';
import {buildWorkspace} from './builders';

/** Assembles the whole app on `rig`, and imports the show that `buildWorkspace` makes. */
export function openShowInApp(rig, workspaceOptions) {
  const app = assembleApp(rig);
  const {document, log, playback} = app.stores;
  const workspace = buildWorkspace(workspaceOptions);
  const imported = document
    .getState()
    .importShow(serializeShowFile(workspace.openShow, workspace));
  if (!imported.ok) {
    throw new Error(imported.message);
  }

  return {
    ...app,
    rig,
    dispatch: type => playback.getState().dispatch({type}),
    /** An import gives every record a new id. */
    findDevice: kind =>
      Object.values(document.getState().workspace.devices).find(
        device => device.kind === kind,
      ),
    getLogEntries() {
      log.getState().flush();
      return log.getState().entries;
    },
  };
}
