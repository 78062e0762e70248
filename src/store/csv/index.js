export * from './exportLog'
export * from './previewImport'
