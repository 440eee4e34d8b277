const FUNCTION_NAME_BY_SAMPLING_MODE = {
  nearest: 'sampleNearest',
  bilinear: 'sampleBilinear',
  area: 'sampleArea',
}

export type SamplingMode = keyof typeof FUNCTION_NAME_BY_SAMPLING_MODE

export const VERTEX_SHADER_SOURCE = `#version 300 es
layout(location = 0) in vec2 position;

void main() {
  gl_Position = vec4(position, 0.0, 1.0);
}
`

/** The options are compiled in, because branching on uniforms doubles a software draw's time. */
export function createFragmentShaderSource(sampling: SamplingMode, hasLut: boolean): string {
  return `#version 300 es
precision highp float;
precision highp int;

uniform highp sampler2D source;
// Maps a target pixel to texture coordinates. Only the shader knows a phone camera's texel counts.
uniform mat3 pixelToTexture;
uniform highp sampler3D lut;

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

vec3 sampleNearest(vec2 uv) {
  return fetchTexel(uv * vec2(textureSize(source, 0)) + TIE_BIAS);
}

vec3 sampleBilinear(vec2 uv) {
  return textureLod(source, uv, 0.0).rgb;
}

vec3 sampleArea(vec2 uv) {
  vec2 texelCounts = vec2(textureSize(source, 0));
  vec2 footprint = abs(pixelToTexture[0].xy + pixelToTexture[1].xy) * texelCounts;
  return averageFootprint(uv * texelCounts, max(footprint, 1.0));
}

// Levels 0 and 1 map to the centres of the first and last texels.
vec3 applyLut(vec3 color) {
  vec3 nodeCounts = vec3(textureSize(lut, 0));
  return textureLod(lut, (color * (nodeCounts - 1.0) + 0.5) / nodeCounts, 0.0).rgb;
}

void main() {
  vec2 uv = (pixelToTexture * vec3(gl_FragCoord.xy, 1.0)).xy;
  vec3 color = ${FUNCTION_NAME_BY_SAMPLING_MODE[sampling]}(uv);
  outputColor = vec4(${hasLut ? 'applyLut(color)' : 'color'}, 1.0);
}
`
}
