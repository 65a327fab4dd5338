channels:
  - conda-forge
dependencies:
  - nodejs=24
  - postgresql=18
  - ffmpeg
