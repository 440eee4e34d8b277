import { expose } from 'comlink'
import { encodeImageData } from './encode-image-data'

expose(encodeImageData)
