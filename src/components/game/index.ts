export * from './Crest';
export * from './HubPage';
export * from './Jersey';
export * from './PitchDrawing';
export * from './RestoreAction';
export * from './SharePreview';
export * from './UndoTool';
export * from './words';
