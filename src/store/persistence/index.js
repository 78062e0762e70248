export * from './createPersistence'
