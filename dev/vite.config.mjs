import { transformAsync } from '@babel/core'
import { rnw } from 'vite-plugin-rnw'

const WORKLET_PATTERN = /react-native-(reanimated|gesture-handler)|['"]worklet['"]/

// Vite does not read babel.config.js, and Reanimated needs its Babel plugin.
async function transformWorklets(source, filename) {
  if (filename.includes('node_modules') || !WORKLET_PATTERN.test(source)) return null
  const { code, map } = await transformAsync(source, {
    filename,
    configFile: false,
    sourceMaps: true,
    plugins: ['react-native-worklets/plugin']
  })
  return { code, map }
}

export default {
  plugins: [rnw(), { name: 'worklets', transform: transformWorklets }],
  server: { host: '127.0.0.1' }
}
