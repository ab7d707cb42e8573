<h1 style="margin:0 0 12px;font-size:20px;line-height:26px;font-weight:600">{{ heading }}</h1>
