/* Over a camera's picture the colours are the same in both schemes. */
.scanner {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px 16px max(24px, env(safe-area-inset-bottom));
  border: 0;
  background: black;
  color: white;
  &[open] {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }
  video {
    position: fixed;
    inset: 0;
    z-index: -1;
    width: 100%;
    height: 100%;
    object-fit: cover;
    opacity: 0.45;
  }
  > .split,
  > .button {
    width: 100%;
    max-width: 30rem;
  }
  h2 {
    font-size: 1.75rem;
    font-weight: 700;
  }
  p {
    padding: 8px 16px;
    border-radius: 20px;
    background: rgb(0 0 0 / 60%);
  }
}
.brackets {
  width: min(60vw, 40vh);
  margin-bottom: 16px;
  fill: none;
  stroke: white;
  stroke-width: 2.5;
  stroke-linecap: round;
}
