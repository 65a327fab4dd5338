# Programs that only the tests use.
channels:
  - conda-forge
dependencies:
  - mailpit
  - seaweedfs
