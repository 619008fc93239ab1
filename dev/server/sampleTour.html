<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample virtual tour</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #0f172a;
      }
      canvas {
        position: fixed;
        width: 100%;
        height: 100%;
        cursor: grab;
        touch-action: none;
      }
      p {
        position: fixed;
        bottom: 40px;
        left: 50%;
        padding: 10px 18px;
        border-radius: 20px;
        transform: translateX(-50%);
        background: #0f172ab3;
        color: white;
        font:
          600 14px system-ui,
          sans-serif;
        white-space: nowrap;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <canvas role="img" aria-label="A 360° view of the living room"></canvas>
    <p>Drag to look around</p>
    <script type="module">
      const VERTEX_SHADER = `#version 300 es
          out vec2 position;
          void main() {
            // One triangle that covers the viewport.
            position = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 4.0 - 1.0;
            gl_Position = vec4(position, 0.0, 1.0);
          }`;

      // Samples the equirectangular image in the direction of each pixel's view ray.
      const FRAGMENT_SHADER = `#version 300 es
          precision highp float;
          const float PI = 3.14159265;
          uniform sampler2D panorama;
          uniform float yaw, pitch, aspectRatio;
          in vec2 position;
          out vec4 color;
          void main() {
            vec3 ray = normalize(vec3(position.x * aspectRatio, position.y, 1.0));
            ray.yz = mat2(cos(pitch), -sin(pitch), sin(pitch), cos(pitch)) * ray.yz;
            float longitude = atan(ray.x, ray.z) + yaw;
            color = texture(panorama, vec2(0.5 + longitude / (2.0 * PI), acos(ray.y) / PI));
          }`;

      const MAX_PITCH_RADIANS = 1;
      const canvas = document.querySelector('canvas');
      const gl = canvas.getContext('webgl2');
      const program = gl.createProgram();
      let yaw = 0;
      let pitch = -0.1;
      let previousPointer;

      function attachShader(type, source) {
        const shader = gl.createShader(type);
        gl.shaderSource(shader, source);
        gl.compileShader(shader);
        gl.attachShader(program, shader);
      }

      async function loadTexture(url) {
        const image = new Image();
        image.src = url;
        await image.decode();
        gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
        gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
        gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGB, gl.RGB, gl.UNSIGNED_BYTE, image);
      }

      function drawView() {
        canvas.width = innerWidth * devicePixelRatio;
        canvas.height = innerHeight * devicePixelRatio;
        gl.viewport(0, 0, canvas.width, canvas.height);
        const uniforms = { yaw, pitch, aspectRatio: innerWidth / innerHeight };
        for (const [name, value] of Object.entries(uniforms)) {
          gl.uniform1f(gl.getUniformLocation(program, name), value);
        }
        gl.drawArrays(gl.TRIANGLES, 0, 3);
      }

      function handlePointerMove(event) {
        if (!event.isPrimary || event.buttons === 0 || !previousPointer) return;
        const radiansPerPixel = 2 / innerHeight;
        yaw -= (event.clientX - previousPointer.clientX) * radiansPerPixel;
        pitch += (event.clientY - previousPointer.clientY) * radiansPerPixel;
        pitch = Math.max(-MAX_PITCH_RADIANS, Math.min(MAX_PITCH_RADIANS, pitch));
        previousPointer = event;
        drawView();
      }

      attachShader(gl.VERTEX_SHADER, VERTEX_SHADER);
      attachShader(gl.FRAGMENT_SHADER, FRAGMENT_SHADER);
      gl.linkProgram(program);
      gl.useProgram(program);
      await loadTexture('/sample-tour/panorama.jpg');
      drawView();

      addEventListener('resize', drawView);
      canvas.addEventListener('pointerdown', (event) => (previousPointer = event));
      canvas.addEventListener('pointermove', handlePointerMove);
    </script>
  </body>
</html>
