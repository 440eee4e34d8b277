import { LUT_SIZE } from '@/lib/filter-catalog/filter'

const FUNCTION_NAME_BY_SAMPLING_MODE = {
  nearest: 'sampleNearest',
  bilinear: 'sampleBilinear',
  area: 'sampleArea',
}

export type SamplingMode = keyof typeof FUNCTION_NAME_BY_SAMPLING_MODE

export const VERTEX_SHADER_SOURCE = `#version 300 es
layout(location = 0) in vec2 position;

uniform vec2 targetSize;
uniform mat3 pixelToTexture;
// Maps a target pixel to the frame's unit square.
uniform mat3 pixelToFrame;
// Maps a target pixel to a triangular lattice with one grain at each integer position.
uniform mat3 pixelToGrain;

out vec2 interpolatedUv;
out vec2 centerOffset;
out vec2 grainPosition;

void main() {
  vec3 pixel = vec3((position + 1.0) / 2.0 * targetSize, 1.0);
  interpolatedUv = (pixelToTexture * pixel).xy;
  centerOffset = (pixelToFrame * pixel).xy - 0.5;
  grainPosition = (pixelToGrain * pixel).xy;
  gl_Position = vec4(position, 0.0, 1.0);
}
`

/** Grain and vignette depend on the position in the frame only, so every size shows the same. */
const FILTER_SOURCE = `
uniform highp sampler3D lut;
uniform float grainAmplitude;
uniform float vignette;

in vec2 centerOffset;
in vec2 grainPosition;

// Levels 0 and 1 map to the centers of the first and last texels.
vec3 applyLut(vec3 color) {
  return texture(lut, color * ${1 - 1 / LUT_SIZE} + ${0.5 / LUT_SIZE}).rgb;
}

float getVignetteFactor() {
  float squaredRadius = 2.0 * dot(centerOffset, centerOffset);
  return 1.0 - vignette * squaredRadius * (0.3 + 0.7 * squaredRadius);
}

// Returns values in [-1, 1]. 32-bit integers are exact on every GPU, unlike a hash made of sin().
vec3 hashIndexes(uvec3 indexes) {
  uvec3 hashes = indexes * 0x2c1b3c6du;
  hashes = (hashes ^ (hashes >> 15u)) * 0x297a2d39u;
  hashes = (hashes ^ (hashes >> 13u)) * 0x2c1b3c6du;
  return vec3(ivec3(hashes >> 16u)) * (2.0 / 65535.0) - 1.0;
}

// Blends the three nearest grains. Normalized weights keep the variance equal at every position.
float sampleGrain(vec2 position) {
  ivec2 cell = ivec2(floor(position));
  vec2 offset = position - vec2(cell);
  float upper = max(offset.x, offset.y);
  float lower = min(offset.x, offset.y);
  const int ROW_STRIDE = 8191;
  ivec3 indexSteps = ivec3(0, offset.x > offset.y ? 1 : ROW_STRIDE, ROW_STRIDE + 1);
  vec3 grains = hashIndexes(uvec3(cell.x + cell.y * ROW_STRIDE + indexSteps));
  return dot(grains, normalize(vec3(1.0 - upper, upper - lower, lower)));
}

vec3 applyFilter(vec3 sourceColor) {
  // The vignette precedes the LUT, so the corners keep the filter's black level and shadow tint.
  vec3 color = applyLut(sourceColor * getVignetteFactor());
  float luma = dot(color, vec3(0.2126, 0.7152, 0.0722));
  float midtoneWeight = 4.0 * luma * (1.0 - luma);
  return color + grainAmplitude * midtoneWeight * sampleGrain(grainPosition);
}
`

/** The options are compiled in, because branching on uniforms doubles a software draw's time. */
export function createFragmentShaderSource(sampling: SamplingMode, hasFilter: boolean): string {
  return `#version 300 es
precision highp float;
precision highp int;

uniform highp sampler2D source;
// Maps a target pixel to texture coordinates. Only the shader knows a phone camera's texel counts.
uniform mat3 pixelToTexture;

in vec2 interpolatedUv;
out vec4 outputColor;

// Resolves a position on a texel boundary the same way on every GPU.
const float TIE_BIAS = 1.0 / 256.0;

vec3 fetchTexel(vec2 position) {
  return texelFetch(source, clamp(ivec2(position), ivec2(0), textureSize(source, 0) - 1), 0).rgb;
}

// A camera texture has no mipmaps, so each covered texel is weighted by its overlap.
vec3 averageFootprint(vec2 center, vec2 footprint) {
  vec2 lower = center - footprint / 2.0;
  vec2 upper = center + footprint / 2.0;
  vec3 sum = vec3(0.0);
  for (float y = floor(lower.y); y < upper.y; y++) {
    for (float x = floor(lower.x); x < upper.x; x++) {
      vec2 overlap = min(vec2(x, y) + 1.0, upper) - max(vec2(x, y), lower);
      sum += overlap.x * overlap.y * fetchTexel(vec2(x, y));
    }
  }
  return sum / (footprint.x * footprint.y);
}

// Texel selection needs more accuracy than GPUs guarantee for interpolatedUv.
vec2 getExactUv() {
  return (pixelToTexture * vec3(gl_FragCoord.xy, 1.0)).xy;
}

vec3 sampleNearest() {
  return fetchTexel(getExactUv() * vec2(textureSize(source, 0)) + TIE_BIAS);
}

vec3 sampleBilinear() {
  return texture(source, interpolatedUv).rgb;
}

vec3 sampleArea() {
  vec2 texelCounts = vec2(textureSize(source, 0));
  vec2 footprint = abs(pixelToTexture[0].xy + pixelToTexture[1].xy) * texelCounts;
  return averageFootprint(getExactUv() * texelCounts, max(footprint, 1.0));
}

${hasFilter ? FILTER_SOURCE : ''}
void main() {
  vec3 color = ${FUNCTION_NAME_BY_SAMPLING_MODE[sampling]}();
  outputColor = vec4(${hasFilter ? 'applyFilter(color)' : 'color'}, 1.0);
}
`
}
