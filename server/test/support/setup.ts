import { loadEnvironment } from '../../dev/config.ts'

loadEnvironment()
