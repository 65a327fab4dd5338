# Live video. conda-forge has no build of it for Linux on Arm, where Vitrine starts without it.
# Pinned, because a new release may open another listener by default.
channels:
  - conda-forge
dependencies:
  - mediamtx=1.17.1
