name: recogniser
channels: [conda-forge, nodefaults]
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - onnxruntime=1.24
  - py-opencv=4.13
  - pillow=12
  - numpy=2
