export function Brand() {
  return (
    <div className="flex items-center gap-3">
      <img src={`${import.meta.env.BASE_URL}icon.png`} alt="" className="size-10 rounded-xl" />
      <div className="text-left">
        <p className="font-extrabold tracking-tight">Women Learning Jobs</p>
        <p className="caps">Console</p>
      </div>
    </div>
  )
}
