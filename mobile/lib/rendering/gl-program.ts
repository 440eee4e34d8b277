import type { AffineTransform } from '@smidge/core/geometry/affine-transform'

export function createProgram(
  gl: WebGL2RenderingContext,
  vertexSource: string,
  fragmentSource: string
): WebGLProgram {
  const program = gl.createProgram()
  const shaders = [
    compileShader(gl, gl.VERTEX_SHADER, vertexSource),
    compileShader(gl, gl.FRAGMENT_SHADER, fragmentSource),
  ]
  for (const shader of shaders) gl.attachShader(program, shader)
  gl.linkProgram(program)
  // Each status query blocks on the GL thread, and a failed compilation also fails the link.
  if (!gl.getProgramParameter(program, gl.LINK_STATUS) && !gl.isContextLost()) {
    const shaderLogs = shaders.map((shader) => gl.getShaderInfoLog(shader)).join('\n')
    throw new Error(`linkProgram failed: ${gl.getProgramInfoLog(program)}\n${shaderLogs}`)
  }
  return program
}

/** Sets a `mat3` uniform of the current program. */
export function setTransformUniform(
  gl: WebGL2RenderingContext,
  location: WebGLUniformLocation | null,
  { a, b, c, d, e, f }: AffineTransform
): void {
  gl.uniformMatrix3fv(location, false, Float32Array.of(a, b, 0, c, d, 0, e, f, 1))
}

function compileShader(gl: WebGL2RenderingContext, type: GLenum, source: string): WebGLShader {
  const shader = gl.createShader(type)
  if (!shader) throw new Error(`createShader returned null for type ${type}`)
  gl.shaderSource(shader, source)
  gl.compileShader(shader)
  return shader
}
